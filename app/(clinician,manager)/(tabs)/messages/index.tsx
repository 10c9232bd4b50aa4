export { ListDetailIndex as default } from '@/navigation/ListDetailStack';
