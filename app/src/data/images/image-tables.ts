export const IMAGE_TABLES_V1 = [
  // `data_uri` is last, so that reading the other columns does not load it.
  `CREATE TABLE images (
    id TEXT PRIMARY KEY,
    is_uploaded INTEGER NOT NULL DEFAULT 0,
    unreferenced_since INTEGER,
    data_uri TEXT NOT NULL
  )`,
];
