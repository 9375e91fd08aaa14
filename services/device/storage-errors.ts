/** The page came over plain HTTP from another machine, where browsers withhold their storage. */
export class InsecureAddressError extends Error {
  override name = 'InsecureAddressError';
}

/** The browser is too old to keep a database, or is in a private mode that keeps nothing. */
export class NoStorageError extends Error {
  override name = 'NoStorageError';
}
