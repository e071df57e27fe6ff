/** The version of stored tables and backup files. See docs/data-formats.md. */
export const FORMAT_VERSION = 1;
