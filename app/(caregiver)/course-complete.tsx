export { CourseCompleteScreen as default } from '@/training/CourseCompleteScreen';
