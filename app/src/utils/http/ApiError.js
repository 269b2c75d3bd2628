/** A failed call. `message` is fit to show to a student; `fields` maps a form's field names to theirs. */
export class ApiError extends Error {
  constructor({ code, message, fields, status }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}
