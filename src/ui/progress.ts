export interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  label: string;
}

/** Keeps a share between 0 and 1; nothing out of nothing is 0. */
export const clampShare = (value: number) => Math.min(1, Math.max(0, value || 0));

export const progressRole = ({ value, label }: ProgressProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampShare(value) * 100),
  }) as const;
