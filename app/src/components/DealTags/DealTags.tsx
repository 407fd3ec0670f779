import type { Deal } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../Tag';

interface DealTagsProps {
  deal: Partial<
    Pick<Deal, 'isRecord' | 'direct' | 'cancelled' | 'unlisted' | 'liveRows'>
  >;
}

/** Lays its tags into the parent's row. */
export function DealTags({ deal }: DealTagsProps): ReactNode {
  const { t } = useTranslation();
  const { isRecord, direct, cancelled, unlisted, liveRows = 1 } = deal;
  return (
    <>
      {cancelled ? (
        <Tag label={t(`common.tags.${unlisted ? 'unlisted' : 'cancelled'}`)} />
      ) : (
        isRecord && <Tag label={t('common.tags.record')} tone="up" />
      )}
      {direct && <Tag label={t('common.tags.direct')} />}
      {!cancelled && liveRows > 1 && <Tag label={`×${liveRows}`} />}
    </>
  );
}
