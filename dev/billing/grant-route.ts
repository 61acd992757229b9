import type { Server } from '@steady/server/create-server';

export function registerGrantRoute(_server: Server): void {}
