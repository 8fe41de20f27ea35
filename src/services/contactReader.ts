export type ContactReader = object;
