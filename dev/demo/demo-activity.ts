import { SECOND_MS } from '@steady/domain/time/clock';
import type { DemoDay, TimedEdit } from './demo-day';

const CONVERSATIONS = [
  ['My plan changed today.', 'A change can be hard. What is the next thing that you need to do?'],
  ['The bus was very loud.', 'That sounds tiring. Do you want some quiet time now?'],
  ['I finished my drawing.', 'Thank you for telling me. What did you draw?'],
];

export function generateChat({ date, random, drawInstant }: DemoDay): TimedEdit[] {
  if (!random.drawBoolean(0.2)) return [];
  const startedAt = drawInstant('18:00', 120);
  return random.drawItem(CONVERSATIONS).map((text, index) => {
    const at = startedAt + index * SECOND_MS;
    const role = index === 0 ? 'user' : 'assistant';
    const data = { role, channel: 'chat', language: 'en', date, at, text } as const;
    return { at, edit: { entity: 'chatMessage', id: `${date}_${role}`, data } };
  });
}

export function generateAppUse({ date, random, drawInstant }: DemoDay): TimedEdit {
  const data = { date, visitCount: random.drawInteger(3, 9) };
  return { at: drawInstant('12:00', 0), edit: { entity: 'appUse', id: date, data } };
}
