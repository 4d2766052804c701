import { Alert } from 'react-native';

/** Shows a system alert with one button per choice. Android allows at most three. */
export function promptChoice<const Choice extends string>(
  title: string,
  choices: Choice[],
): Promise<Choice> {
  return new Promise(resolve => {
    const buttons = choices.map(choice => ({ text: choice, onPress: () => resolve(choice) }));
    Alert.alert(title, undefined, buttons);
  });
}
