import { Platform } from 'react-native';
import { useCameraDevice, useCameraDevices } from 'react-native-vision-camera';

/** @param {import('react-native-vision-camera').CameraDevice} device */
const hasCloseLens = ({ position, physicalDevices }) =>
  position === 'back' && physicalDevices.some(({ type }) => type === 'ultra-wide-angle');

/**
 * The camera on one side of the phone, or on the other if that is the only one.
 *
 * An iPhone Pro's main lens cannot focus under about 20 cm. Given the device that joins it to the
 * ultra-wide lens, iOS changes to that one up close. Such a device starts at its widest, so it is
 * zoomed to the main lens's view.
 * @param {'back' | 'front'} side
 */
export function useLens(side) {
  const all = useCameraDevices();
  const plain = { back: useCameraDevice('back'), front: useCameraDevice('front') };
  const joined = Platform.OS === 'ios' && side === 'back' ? all.find(hasCloseLens) : undefined;
  return {
    device: joined ?? plain[side] ?? plain.back ?? plain.front,
    zoom: joined?.zoomLensSwitchFactors[0],
    canSwitch: !!plain.back && !!plain.front,
  };
}
