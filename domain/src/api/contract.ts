import type * as z from 'zod';
import { accountEndpoints } from './accounts';
import { alertEndpoints } from './alerts';
import { assistantEndpoints } from './assistant';
import { circleEndpoints } from './circle';
import { familyEndpoints } from './family';
import { imageEndpoints } from './images';
import { insightEndpoints } from './insights';
import { locationEndpoints } from './location';
import { planEndpoints } from './plans';
import { recordEndpoints } from './records';

export const endpoints = {
  ...accountEndpoints,
  ...alertEndpoints,
  ...assistantEndpoints,
  ...circleEndpoints,
  ...familyEndpoints,
  ...imageEndpoints,
  ...insightEndpoints,
  ...locationEndpoints,
  ...planEndpoints,
  ...recordEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type EndpointInput<Name extends EndpointName> = z.input<Endpoints[Name]['input']>;
export type EndpointOutput<Name extends EndpointName> = z.output<Endpoints[Name]['output']>;
