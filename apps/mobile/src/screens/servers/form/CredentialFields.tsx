import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { TextField } from '../../../components/ui/TextField';

interface Credentials {
  username: string;
  password: string;
}

interface CredentialFieldsProps extends Credentials {
  onChange: (changes: Partial<Credentials>) => void;
  onSubmit: () => void;
  isReadOnly: boolean;
  usernameRef?: Ref<TextInput>;
  usernameError?: string;
  passwordPlaceholder?: string;
}

export function CredentialFields({
  username,
  password,
  onChange,
  onSubmit,
  isReadOnly,
  usernameRef,
  usernameError,
  passwordPlaceholder,
}: CredentialFieldsProps): ReactNode {
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <TextField
        ref={usernameRef}
        label="Username"
        errorMessage={usernameError}
        value={username}
        onChangeText={(text) => onChange({ username: text })}
        readOnly={isReadOnly}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        placeholder={passwordPlaceholder}
        value={password}
        onChangeText={(text) => onChange({ password: text })}
        readOnly={isReadOnly}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            size={20}
            color="textSecondary"
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
