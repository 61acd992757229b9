import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-context';
import type { System } from '../device/system/types';
import { createFormatter, type Formatter } from './formatter';
import type { i18n as I18n } from 'i18next';

/** Building an `Intl.DateTimeFormat` is slow, so all components share one formatter per language. */
const formattersBySystem = new WeakMap<System, Record<string, Formatter>>();

function getFormatter(i18n: I18n, system: System): Formatter {
  const formatters = formattersBySystem.get(system) ?? {};
  formattersBySystem.set(system, formatters);
  return (formatters[i18n.language] ??= createFormatter(i18n, system.getLocaleSettings()));
}

export function useFormatter(): Formatter {
  return getFormatter(useTranslation().i18n, useDevice().system);
}
