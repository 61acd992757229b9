import type { PictureRef } from '@steady/domain/fields';
import ImagePlus from '@lucide/icons/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FieldFrame, type FieldProps } from '../../ui/fields/field';
import { Row } from '../../ui/layout';
import { Picture } from './picture';
import { PicturePicker } from './picture-picker';

/** A bundled picture or the user's own photo. */
export function PictureField({ value, onChange, ...frame }: FieldProps<PictureRef | null>) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(picture: PictureRef): void {
    setIsPickerOpen(false);
    onChange(picture);
  }

  return (
    <FieldFrame {...frame}>
      <Row wrap role="group" aria-label={frame.label}>
        {value && <Picture picture={value} size={56} />}
        <Button
          size="small"
          icon={value ? undefined : ImagePlus}
          label={t(value ? 'pictures.change' : 'pictures.choose')}
          onPress={() => setIsPickerOpen(true)}
        />
        {value && (
          <Button
            size="small"
            variant="plain"
            label={t('common.remove')}
            spokenLabel={t('pictures.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>

      {isPickerOpen && <PicturePicker onPick={handlePick} onClose={() => setIsPickerOpen(false)} />}
    </FieldFrame>
  );
}
