import { Redirect } from 'expo-router';

export default function ManagerHome() {
  return <Redirect href="/incidents" />;
}
