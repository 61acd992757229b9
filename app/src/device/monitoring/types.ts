export type Monitoring = object;
