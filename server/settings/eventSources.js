import * as z from "zod";

export const eventSourceSchema = z.looseObject({ id: z.string() });
