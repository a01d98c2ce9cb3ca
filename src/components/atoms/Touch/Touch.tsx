import { Pressable, type PressableProps, type View } from 'react-native'

export type TouchProps = PressableProps & { ref?: React.Ref<View> }

/** Anything that can be tapped: a button unless it says otherwise, with a pressed look. */
export function Touch({ className = '', ...rest }: TouchProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    />
  )
}
