import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { deleteCheckIn } from '../../../db/checkIns';
import type { CheckIn } from '../../../domain/checkIn';
import { showSuccessToast } from '../../../hooks/toasts';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useCheckInFlow } from '../../check-in/useCheckInFlow';

const DELETE_ERROR = 'Couldn’t delete. Your check-in is still here, so please try again.';

export function CheckInActions({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const { editCheckIn } = useCheckInFlow();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    if (!writeDatabase((database) => deleteCheckIn(database, checkIn.id), DELETE_ERROR)) return;
    showSuccessToast('Check-in deleted');
    navigation.goBack();
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
        className="grow"
      />
      <Button
        label="Edit"
        icon="create-outline"
        onPress={() => editCheckIn(checkIn)}
        className="grow-[5]"
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Delete this check-in?"
          message="It will be removed from your history and graphs. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
