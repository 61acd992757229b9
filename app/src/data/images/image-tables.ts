export const IMAGE_TABLES_V1: string[] = [];
