import Ionicons from '@expo/vector-icons/Ionicons';

import { palette, sizes } from '../../constants/theme.js';

/** `name` is an Ionicons name or a Lucide component; `color` is a key of `palette`. */
const Icon = ({ name, size = sizes.icon, color = 'text' }) => {
  if (typeof name === 'string') {
    return (
      <Ionicons name={name} size={size} color={palette[color]} aria-hidden />
    );
  }
  const LucideIcon = name;
  return <LucideIcon size={size} color={palette[color]} aria-hidden />;
};

export default Icon;
