import { Image } from 'expo-image';

export function Logo({ size = 64 }) {
  return (
    <Image source={require('../../assets/logo.png')} alt="" style={{ width: size, height: size }} />
  );
}
