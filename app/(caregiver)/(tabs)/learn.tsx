export { LearnScreen as default } from '@/training/LearnScreen';
