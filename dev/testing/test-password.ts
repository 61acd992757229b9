export const TEST_PASSWORD = 'plum kettle window';
/** Argon2id of `TEST_PASSWORD` at the lowest cost. A hash names its cost, so it is also cheap to verify. */
export const TEST_PASSWORD_HASH =
  '$argon2id$v=19$m=8,t=1,p=1$LKlFJ+JkJ58mkDmRQrD18w$TouO/KybK/BtGMlcV2cTbSDki4W1r7vuikqY5p+5nX4';
