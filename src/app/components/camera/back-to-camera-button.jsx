import { Button } from '#app/components/common/button.jsx'

export function BackToCameraButton ({ onPress }) {
  return <Button label='Back to camera' icon='camera-outline' onPress={() => onPress()} />
}
