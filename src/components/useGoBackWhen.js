import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen once it has the focus and `isObsolete`, such as after its record is deleted. */
export function useGoBackWhen(isObsolete) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isObsolete) navigation.goBack();
    }, [isObsolete, navigation]),
  );
}
