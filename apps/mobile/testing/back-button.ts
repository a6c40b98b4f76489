import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Presses Android's back button. */
export const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
