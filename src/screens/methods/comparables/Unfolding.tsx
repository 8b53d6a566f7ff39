import { useState, type ReactNode } from 'react';
import { LinkButton } from '../../../components/layout';

interface UnfoldingProps {
  label: string;
  isFilled: boolean;
  children: ReactNode;
}

/** Fields that stand behind a link until they are asked for or hold something. Emptying them does not hide them. */
export function Unfolding({ label, isFilled, children }: UnfoldingProps) {
  const [isOpen, setOpen] = useState(isFilled);
  return isOpen ? children : <LinkButton icon="plus" label={label} onPress={() => setOpen(true)} />;
}
