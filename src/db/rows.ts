/** `Entity` as SQLite returns it: booleans are 0 or 1. */
export type Row<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};
