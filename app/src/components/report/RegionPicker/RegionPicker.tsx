import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { Sheet } from '../../Sheet';
import { Touchable } from '../../Touchable';
import { RegionChoices } from '../RegionChoices';

interface RegionPickerProps {
  regionCode: string;
  onPick(regionCode: string): void;
  /** What is tapped to open it. */
  children: ReactNode;
}

export function RegionPicker({
  regionCode,
  onPick,
  children,
}: RegionPickerProps): ReactNode {
  const { t } = useTranslation();
  const region = useRegionNames().fullName(regionCode);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('report.picker.open', { region })}
        onPress={() => setOpen(true)}>
        {children}
      </Touchable>
      <Sheet
        visible={open}
        title={t('report.picker.title')}
        scroll={false}
        onClose={() => setOpen(false)}>
        <RegionChoices
          regionCode={regionCode}
          onPick={code => {
            setOpen(false);
            onPick(code);
          }}
        />
      </Sheet>
    </>
  );
}
