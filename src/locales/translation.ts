/** The shape of the English strings, so that a missing or surplus translation fails the type check. */
export type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};
