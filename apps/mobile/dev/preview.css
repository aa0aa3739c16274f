/* Draws react-native-web's switch with the size and colours of a phone's. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;

  & > div:first-child {
    height: 100% !important;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    inset-inline-start: 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 !important;
    background: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    inset-inline-start: 22px !important;
  }
}

textarea {
  resize: none;
}

/* A field's border shows its focus, as on a phone. */
input,
textarea {
  outline: none;
}
