/** A missing prerequisite. `message` is one line that says what to do, printed without a stack trace. */
export class SetupError extends Error {}
