import { isFavoriteItem, type LibraryItem } from '@linnet/core/items';
import { useNativeUi } from '../../hooks/useNativeUi';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

/** Returns the handler of a heart or star button, whose icon makes a toast unnecessary. */
export function useFavoriteToggle(item: LibraryItem): () => void {
  const { items } = useCore();
  const { triggerHaptic } = useNativeUi();
  return () => {
    triggerHaptic();
    items.setFavorite([item], !isFavoriteItem(item)).catch(showErrorToast);
  };
}
