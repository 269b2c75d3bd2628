import * as z from "zod";

export const nativeAppSchema = z.looseObject({});
