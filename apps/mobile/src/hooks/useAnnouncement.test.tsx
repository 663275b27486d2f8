import { render, screen } from '@testing-library/react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../components/ui/Notice';
import { TextField } from '../components/ui/TextField';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

describe('useAnnouncement', () => {
  it('announces a notice', () => {
    render(<Notice icon={CircleAlert} message="Nothing answered" />);

    expect(announce.mock.calls).toEqual([['Nothing answered']]);
  });

  it('announces the error of a field once while the user types', () => {
    render(<TextField label="Name" value="a" errorMessage="Too short" />);

    screen.rerender(<TextField label="Name" value="ab" errorMessage="Too short" />);

    expect(announce.mock.calls).toEqual([['Too short']]);
  });

  it('announces nothing for a valid field', () => {
    render(<TextField label="Name" hint="Optional" errorMessage={null} />);

    expect(announce).not.toHaveBeenCalled();
  });
});
