import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavoriteActions } from '../../../hooks/useFavoriteActions';
import { useFavorite } from '../../../hooks/useFavorites';
import { Button } from '../../Button';
import { Sheet } from '../../Sheet';
import { BandChoices } from '../BandChoices';

interface FavoriteOptionsSheetProps {
  /** Undefined while the sheet is closed. */
  complexId: string | undefined;
  onClose(): void;
}

/** Also the way to remove a favorite without a swipe. */
export function FavoriteOptionsSheet({
  complexId,
  onClose,
}: FavoriteOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const favorite = useFavorite(complexId);
  const { remove } = useFavoriteActions();
  if (!favorite) return null;
  return (
    <Sheet visible title={favorite.complexName} onClose={onClose}>
      <BandChoices favorite={favorite} />
      <Button
        kind="secondary"
        label={t('favorites.removeBriefly')}
        onPress={() => {
          onClose();
          remove(favorite);
        }}
      />
    </Sheet>
  );
}
