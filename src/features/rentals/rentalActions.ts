import { router } from 'expo-router';

import { deleteWithUndo } from '@/components/actions/tryAction';
import { showMenu } from '@/components/overlay/askChoice';
import { deleteContract } from '@/db/commands/rentals';
import { isOpenContract, type RentalContract } from '@/domain/rentals/contracts';
import { currentFormat } from '@/store/selectors';

export const openRental = (id: string) => router.navigate({ pathname: '/rentals/[id]', params: { id } });

export function contractMenu(contract: RentalContract, onDeleted?: () => void) {
  const { t } = currentFormat();
  const { id } = contract;
  return showMenu(contract.renterName, [
    isOpenContract(contract) && {
      icon: 'create-outline',
      label: t('common.edit'),
      run: () => router.navigate({ pathname: '/rentals/form', params: { id } }),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      destructive: true,
      run: async () => (await deleteWithUndo((tx) => deleteContract(tx, id))) && onDeleted?.(),
    },
  ]);
}
