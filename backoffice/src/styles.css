@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-[15px] text-ink antialiased;
    -webkit-tap-highlight-color: transparent;
    touch-action: manipulation;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent-ink;
  }

  ::-webkit-search-cancel-button {
    display: none;
  }

  @media (prefers-reduced-motion: reduce) {
    * {
      animation: none !important;
      transition: none !important;
    }
  }
}

@layer components {
  .pressable {
    @apply select-none transition duration-100 active:scale-[0.97] disabled:pointer-events-none disabled:opacity-50;
  }
}
