import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { TextField } from '../../../components/ui/TextField';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import type { ServerFormState } from './useServerForm';

const FIRST_ADDRESS = { label: 'WebDAV address', placeholder: 'https://nas.local:5006/music' };
const FALLBACK_ADDRESSES = [
  { label: 'Away address', placeholder: 'https://nas.example.com/music' },
  { label: 'Third address', placeholder: 'Through a VPN, for example' },
];

interface AddressFieldProps {
  form: ServerFormState;
  index: number;
  ref?: Ref<TextInput>;
  onSubmit: () => void;
}

export function AddressField({ form, index, ref, onSubmit }: AddressFieldProps): ReactNode {
  const { urls, setUrls, isBusy } = form;
  const { label, placeholder } = FALLBACK_ADDRESSES[index - 1] ?? FIRST_ADDRESS;
  const errorCode = form.fieldErrors?.urls[index];
  const isFallback = index > 0;

  return (
    <TextField
      ref={ref}
      label={label}
      placeholder={placeholder}
      hint={
        isFallback
          ? 'Leads to the same folder. Used when the address above doesn’t answer.'
          : undefined
      }
      errorMessage={errorCode && getErrorMessage(errorCode)}
      value={urls[index]}
      onChangeText={(text) =>
        setUrls(urls.map((url, urlIndex) => (urlIndex === index ? text : url)))
      }
      readOnly={isBusy}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={isFallback && urls[index] === ''}
      enterKeyHint={isFallback ? 'go' : 'next'}
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      trailing={
        urls.length > 1 && (
          <IconButton
            icon={X}
            size={18}
            color="textSecondary"
            label={`Remove address ${index + 1}`}
            isDisabled={isBusy}
            onPress={() => setUrls(urls.filter((_, urlIndex) => urlIndex !== index))}
          />
        )
      }
    />
  );
}
