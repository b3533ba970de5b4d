import { Redirect } from 'expo-router';
import { useInField } from '@/services/account';

export default function Home() {
  return <Redirect href={useInField() ? '/today' : '/sign-in'} />;
}
