import { BrandScreen } from '@/screens/auth/BrandScreen';
import { useAppFonts } from '@/theme';

export function Gate() {
  return useAppFonts() && <BrandScreen />;
}
