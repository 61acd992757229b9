/** The same keys as the English strings, so a missing or extra Spanish one is a compile error. */
export type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};
