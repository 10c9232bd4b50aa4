import { vitals } from '@dilasa/core/readings';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { EntryScreen } from '@/readings/entry/EntryScreen';
import { ADD_READING } from '@/readings/routes';

export default function EntryRoute() {
  const params = useLocalSearchParams();
  const vital = vitals.find((known) => known === params.vital);
  return vital ? <EntryScreen key={vital} vital={vital} /> : <Redirect href={ADD_READING} />;
}
