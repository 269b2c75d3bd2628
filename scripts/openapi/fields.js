import * as z from "zod";

export const id = z.guid();
export const text = z.string();
export const flag = z.boolean();
export const count = z.int().min(0);
export const date = z.iso.date();
export const time = z.iso.datetime();

// Strict, so that the test of real answers fails on a field that the reference lacks.
export const thing = z.strictObject;

export const listOf = (item) => thing({ items: z.array(item), nextCursor: text.nullable() });
