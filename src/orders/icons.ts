import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';

export const ORDER_ICONS = { medicine: Pill, lab_test: FlaskConical };
