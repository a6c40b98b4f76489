import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '@/lib/routes';

type Stack = NativeStackNavigationProp<Routes>;

export function useStack(): Stack {
  return useNavigation<Stack>();
}
