import { useRef } from 'react';
import { useFrame } from '@react-three/fiber';

const FirstFrameReporter = ({ onFirstFrame }) => {
  const hasReportedRef = useRef(false);
  useFrame(() => {
    if (!hasReportedRef.current) {
      hasReportedRef.current = true;

      onFirstFrame();
    }
  });
  return null;
};

export default FirstFrameReporter;
