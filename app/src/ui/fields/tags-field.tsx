import { findTag, listUniqueTags } from '@steady/domain/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Column, Row } from '../layout';
import { useTheme } from '../theme/theme';
import { Chip } from './chip';
import { FieldFrame, type FieldProps } from './field';
import { TextBox } from './text-field';

interface TagsFieldProps extends FieldProps<string[]> {
  suggestions: readonly string[];
}

interface TagInput {
  text: string;
  /** The tag that `text` has added to the value, so saving without pressing Add loses nothing. */
  pendingTag: string | null;
}

const EMPTY_INPUT: TagInput = { text: '', pendingTag: null };

/** Suggested and typed tags. Spellings that differ in case, accents or spaces are one tag. */
export function TagsField({ suggestions, value, onChange, ...frame }: TagsFieldProps) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const [input, setInput] = useState(EMPTY_INPUT);
  const wasReset = input.pendingTag !== null && !value.includes(input.pendingTag);
  const addedTags = value.filter((tag) => tag !== input.pendingTag);

  function handleTextChange(text: string): void {
    const tag = findTag(suggestions, text) ?? text.trim();
    const pendingTag = tag && !findTag(addedTags, tag) ? tag : null;
    setInput({ text, pendingTag });
    onChange(pendingTag ? [...addedTags, pendingTag] : addedTags);
  }

  function toggleTag(tag: string): void {
    const selectedTag = findTag(value, tag);
    if (tag === input.pendingTag) setInput(EMPTY_INPUT);
    onChange(selectedTag ? value.filter((other) => other !== selectedTag) : [...value, tag]);
  }

  return (
    <FieldFrame {...frame}>
      <Column gap={8} role="group" aria-label={frame.label}>
        <Row wrap>
          {listUniqueTags([...suggestions, ...addedTags]).map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={findTag(value, tag) !== undefined}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </Row>
        <Row wrap>
          <TextBox
            label={t('emotions.tags.newTag')}
            placeholder={t('emotions.tags.newTag')}
            error={frame.error}
            value={wasReset ? '' : input.text}
            onChange={handleTextChange}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={() => setInput(EMPTY_INPUT)}
            style={{ flexGrow: 1, flexShrink: 1, width: 140 * textScale }}
          />
          <Button label={t('emotions.tags.add')} onPress={() => setInput(EMPTY_INPUT)} />
        </Row>
      </Column>
    </FieldFrame>
  );
}
