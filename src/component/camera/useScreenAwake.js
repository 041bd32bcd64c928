export { useKeepAwake as useScreenAwake } from '@sayem314/react-native-keep-awake';
