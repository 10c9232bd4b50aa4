import { Redirect } from 'expo-router';

export default function ClinicianHome() {
  return <Redirect href="/patients" />;
}
