import { useState } from 'react';

const CopyButton = ({ text }) => {
  const [isCopied, setIsCopied] = useState(false);

  const copyText = async () => {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), 1000);
  };

  return (
    <button type="button" title="Copy" onClick={copyText}>
      {isCopied ? 'Copied' : text}
    </button>
  );
};

export default CopyButton;
