/** A failure whose message is written for the user. */
export class UserError extends Error {}

/** Stored data that only a later release can open. */
export class NewerVersionError extends UserError {
  constructor() {
    super("This data was saved by a newer version of Saltmark. Update the app to open it.");
  }
}

export const messageOf = (error: unknown, otherwise: string) =>
  error instanceof UserError ? error.message : otherwise;
