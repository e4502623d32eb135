//! The parts of the OpenAPI document that all operations share.

use utoipa::{
    OpenApi as _,
    openapi::{
        Content, OpenApi, Ref, ResponseBuilder,
        path::Operation,
        security::{Http, HttpAuthScheme, SecurityRequirement, SecurityScheme},
    },
};

use crate::{
    casing::to_camel_case,
    contract::events::{ClientEvent, ServerEvent},
    error::ErrorResponse,
};

const SECURITY_SCHEME_NAME: &str = "bearer";
const ERROR_RESPONSES: [(&str, &str); 2] = [
    ("4XX", "The request was refused"),
    ("5XX", "The request failed and can be retried"),
];

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Limbwise API"),
    components(schemas(ErrorResponse, ClientEvent, ServerEvent))
)]
struct BaseDocument;

pub fn build_base_document() -> OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            SECURITY_SCHEME_NAME,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

pub fn complete_operations(mut document: OpenApi) -> OpenApi {
    document
        .paths
        .paths
        .values_mut()
        .flat_map(|item| {
            [
                &mut item.get,
                &mut item.post,
                &mut item.put,
                &mut item.patch,
                &mut item.delete,
            ]
        })
        .flatten()
        .for_each(complete_operation);
    document
}

fn complete_operation(operation: &mut Operation) {
    operation.operation_id = operation.operation_id.as_deref().map(to_camel_case);
    // A public operation opts out with `security(())`.
    operation.security.get_or_insert_with(|| {
        vec![SecurityRequirement::new(
            SECURITY_SCHEME_NAME,
            Vec::<String>::new(),
        )]
    });
    for (status_range, description) in ERROR_RESPONSES {
        let body = Content::new(Some(Ref::from_schema_name("ErrorResponse")));
        let response = ResponseBuilder::new()
            .description(description)
            .content("application/json", body);
        operation
            .responses
            .responses
            .insert(status_range.to_owned(), response.into());
    }
}
