/** A failure that the maintainer can correct. The command prints its message without a stack trace. */
export class PublisherError extends Error {}

/** A failure limited to one lineup row, which `--skip-invalid-rows` can omit. */
export class InvalidRowError extends Error {}
