from pastwise.core.schemas import ApiModel


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str]


class LegalDocument(ApiModel):
    title: str
    version: str
    sections: list[LegalSection]
