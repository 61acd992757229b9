import Trash from '@lucide/icons/icons/trash';
import { Button, type ButtonProps } from './button';

/** It has no outline, so it does not compete with the screen's main action. */
export function DeleteButton(props: Pick<ButtonProps, 'label' | 'onPress'>) {
  return <Button variant="plain" icon={Trash} {...props} />;
}
